import { formatCep } from "./masks";

type AddressParts = Record<"street" | "number" | "complement" | "district" | "city" | "uf" | "cep", string>;

function joinParts(parts: string[], separator: string): string {
  return parts.filter((part) => part !== "").join(separator);
}

/** Returns the street, the locality and the CEP on a line each, without the empty parts. */
export function formatAddress({ street, number, complement, district, city, uf, cep }: AddressParts): string {
  const streetLine = joinParts([street, number, complement], ", ");
  const localityLine = joinParts([district, joinParts([city, uf], "/")], ", ");
  return joinParts([streetLine, localityLine, formatCep(cep)], "\n");
}
