"""Builds CNAB 240 return files by the positions in the bank's manual, without the product's own writer."""


def overwrite_text(line: str, position: int, text: str) -> str:
    return line[: position - 1] + text + line[position - 1 + len(text) :]


def build_line(texts_by_position: dict[int, str]) -> str:
    line = "001".ljust(240)
    for position, text in texts_by_position.items():
        line = overwrite_text(line, position, text)
    return line


def build_entry(
    provider_ref: str, movement: str, paid_cents: int = 0, event_date: str = "08012027", reason_codes: str = ""
) -> list[str]:
    return [
        build_line({4: "00013", 14: "T", 16: movement, 38: provider_ref, 149: "CONCEIÇÃO", 214: reason_codes}),
        build_line({4: "00013", 14: "U", 16: movement, 78: f"{paid_cents:015d}", 138: event_date, 146: "11012027"}),
    ]


def build_return_lines(*entries: list[str]) -> list[str]:
    details = [line for entry in entries for line in entry]
    return [
        build_line({4: "00000", 143: "2"}),
        build_line({4: "00011T01"}),
        *(overwrite_text(line, 9, f"{number:05d}") for number, line in enumerate(details, start=1)),
        build_line({4: "00015", 18: f"{len(details) + 2:06d}"}),
        build_line({4: "99999", 18: "000001", 24: f"{len(details) + 4:06d}"}),
    ]


def encode_lines(lines: list[str], line_ending: str = "\r\n") -> bytes:
    return "".join(line + line_ending for line in lines).encode("latin-1")


def build_return_file(*entries: list[str]) -> bytes:
    return encode_lines(build_return_lines(*entries))
