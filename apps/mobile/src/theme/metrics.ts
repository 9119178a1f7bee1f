export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { chip: 12, field: 14, button: 16, card: 20, header: 28, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 48;
