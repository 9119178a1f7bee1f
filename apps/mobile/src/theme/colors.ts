const brandColors = {
  onHeader: "#FFFFFF",
  onHeaderSecondary: "#B5D6CC",
  headerContainer: "rgba(255, 255, 255, 0.14)",
  accent: "#F2C14E",
  // Scanners need dark bars on white in both themes.
  barcode: "#000000",
  barcodeBackground: "#FFFFFF",
  backdrop: "rgba(4, 16, 13, 0.6)",
};

export const lightColors = {
  ...brandColors,
  background: "#F3F6F4",
  surface: "#FFFFFF",
  text: "#10201B",
  textSecondary: "#566661",
  divider: "#E1E8E5",
  outline: "#7B8B86",
  segmentTrack: "#E1E8E5",
  segmentIndicator: "#FFFFFF",
  header: "#073B32",
  primary: "#0B6B57",
  onPrimary: "#FFFFFF",
  primaryContainer: "#DDF1EA",
  neutral: "#566661",
  neutralContainer: "#E1E8E5",
  error: "#B3261E",
  errorContainer: "#FDECEA",
  success: "#17693B",
  successContainer: "#E2F4E8",
  warning: "#7A5200",
  warningContainer: "#FFF1D0",
  info: "#1B5A9C",
  infoContainer: "#E4EFFB",
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;
/** A colour that has a matching container colour. */
export type Tone = "primary" | "neutral" | "error" | "success" | "warning" | "info";

export const darkColors: Colors = {
  ...brandColors,
  background: "#0C1412",
  surface: "#16211E",
  text: "#E6EFEC",
  textSecondary: "#9FB2AC",
  divider: "#26342F",
  outline: "#70837D",
  segmentTrack: "#16211E",
  segmentIndicator: "#33453F",
  header: "#0B2E27",
  primary: "#6FD8B9",
  onPrimary: "#00382C",
  primaryContainer: "#173C33",
  neutral: "#9FB2AC",
  neutralContainer: "#26342F",
  error: "#FFB4AB",
  errorContainer: "#47201C",
  success: "#86DBA5",
  successContainer: "#153724",
  warning: "#F5CF7A",
  warningContainer: "#3D2F0C",
  info: "#A3CBF7",
  infoContainer: "#152F4A",
};
