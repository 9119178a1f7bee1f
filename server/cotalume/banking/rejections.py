"""Explains the bank's rejection codes (FEBRABAN table C047) to the member, in pt-BR."""

from collections.abc import Sequence

WRITTEN_OFF_EXPLANATION = "O banco deu baixa neste boleto."
REASON_CODES_BY_EXPLANATION = {
    "O banco não aceitou os dados de cobrança da administradora.": {"06", "07", "10"},
    "O banco não aceitou o número do boleto.": {"08"},
    # Banco do Brasil redefines 52, which elsewhere means an invalid state.
    "O número do boleto já foi usado no banco.": {"09", "52", "63"},
    "O banco não aceitou a data de vencimento.": {"16", "17", "18"},
    "O banco não aceitou o valor do boleto.": {"20"},
    "O banco não aceitou a data de emissão.": {"24", "25"},
    "O banco não aceitou o nome do seu cadastro.": {"45"},
    "O banco não aceitou o CPF do seu cadastro.": {"46"},
    "O banco não aceitou o endereço do seu cadastro.": {"47"},
    "O banco não aceitou o CEP do seu cadastro.": {"48", "49", "50", "51"},
}


def explain_rejection(reason_codes: Sequence[str]) -> str:
    explanations = [text for text, codes in REASON_CODES_BY_EXPLANATION.items() if codes.intersection(reason_codes)]
    if explanations:
        return " ".join(explanations)
    if reason_codes:
        return f"O banco apontou um erro nos dados do boleto (código {', '.join(reason_codes)})."
    return "O banco não informou o motivo."
