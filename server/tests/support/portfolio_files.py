"""Builds portfolio CSV files."""

import csv
from io import StringIO
from pathlib import Path

SAMPLE_PATH = Path(__file__).parents[3] / "docs" / "portfolio-sample.csv"
ROW = {
    "cpf": "012.345.678-90",
    "nome": "João D'Ávila",
    "email": "joao@example.com",
    "telefone": "(11) 93333-4444",
    "cep": "04022-020",
    "logradouro": "Rua das Acácias",
    "numero": "245",
    "complemento": "Bloco B, apto. 72",
    "bairro": "Vila Mariana",
    "cidade": "São Paulo",
    "uf": "SP",
    "grupo": "0510",
    "cota": "1",
    "vendedor": "",
    "primeiro_vencimento": "20/07/2025",
    "parcelas_pagas": "18",
    "valor_parcela": "1.966,67",
    "data_contemplacao": "",
}


def build_csv(*overrides: dict[str, str], delimiter: str = ";") -> str:
    """Return a file with one row for each dictionary of cells that differ from ROW, or with ROW alone."""
    file = StringIO()
    rows = [{**ROW, **cells}.values() for cells in overrides or [{}]]
    csv.writer(file, delimiter=delimiter, lineterminator="\n").writerows([ROW.keys(), *rows])
    return file.getvalue()
