export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? "";
}

export function getInitials(name: string): string {
  const [firstWord = "", ...otherWords] = name.trim().split(/\s+/);
  return (firstWord.charAt(0) + (otherWords.at(-1)?.charAt(0) ?? "")).toUpperCase();
}
