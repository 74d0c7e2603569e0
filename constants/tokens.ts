import type { TextStyle } from "react-native";

const LIGHT_COLORS = {
	background: "#faf8f5",
	card: "#ffffff",
	sunken: "#f1ede6",
	/** The selected segment, and toasts. */
	raised: "#ffffff",
	panel: "#1c1917",
	panelBorder: "#1c1917",
	backdrop: "#1c191785",
	divider: "#e7e5e4",
	border: "#d6d3d1",

	heading: "#292524",
	body: "#44403c",
	muted: "#6f6862",

	/** A fill only. As text on a light surface its contrast is 1.4:1; use `accentText` there. */
	accent: "#fcd34d",
	onAccent: "#292524",
	accentSoft: "#fef3c7",
	accentText: "#92400e",
	success: "#047857",
	successSoft: "#d9f5e7",
	error: "#b91c1c",

	unique: "#8a6410",
	set: "#15753a",
	rare: "#854d0e",
	magic: "#4338ca",

	// One colour per category, for icons and their tiles.
	orange: "#b45309",
	red: "#dc2626",
	blue: "#2563eb",
	teal: "#0f766e",
	green: "#15803d",
	purple: "#7c3aed",
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Palette = Record<ColorName, string>;
export type ColorScheme = "light" | "dark";

const DARK_COLORS: Palette = {
	background: "#141210",
	card: "#24201d",
	sunken: "#322d29",
	raised: "#4f4843",
	panel: "#0a0908",
	panelBorder: "#4a3f22",
	backdrop: "#000000b3",
	divider: "#37322e",
	border: "#4a443f",

	heading: "#fafaf9",
	body: "#e7e5e4",
	muted: "#aaa39d",

	accent: "#fcd34d",
	onAccent: "#292524",
	accentSoft: "#42350f",
	accentText: "#fcd34d",
	success: "#6ee7b7",
	successSoft: "#12352a",
	error: "#fca5a5",

	unique: "#e2c27a",
	set: "#5fd98a",
	rare: "#fde047",
	magic: "#a5b4fc",

	orange: "#fbbf6b",
	red: "#f88b8b",
	blue: "#93c5fd",
	teal: "#5eead4",
	green: "#86efac",
	purple: "#c4b5fd",
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_COLORS, dark: DARK_COLORS };

/** Appended to a six-digit colour to give the tint of an icon tile or a chart area. */
export const TINT_ALPHA = "22";

/** Each entry applies up to and including the rune with `maxOrder`. */
export const RUNE_COLORS = [
	{ maxOrder: 14, face: "#e2ddd5", edge: "#b8b0a5", outline: "#b8b0a5", stroke: "#57534e" },
	{ maxOrder: 25, face: "#f3d9a4", edge: "#c9a25c", outline: "#c9a25c", stroke: "#7c4a0c" },
	{ maxOrder: 33, face: "#3a332e", edge: "#15120f", outline: "#8a7434", stroke: "#fcd34d" },
] as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const SCREEN_MARGIN = SPACING.lg;
export const RADII = { tile: 12, card: 16, button: 20, panel: 24, pill: 999 } as const;
export const ICON_SIZES = { sm: 16, md: 20, lg: 22 } as const;
export const MIN_TOUCH_SIZE = 44;
export const FIELD_HEIGHT = 50;
export const DIMMED_OPACITY = 0.5;

export const SHADOWS = {
	card: "0 1px 3px rgba(0, 0, 0, 0.08)",
	overlay: "0 4px 16px rgba(0, 0, 0, 0.16)",
} as const;

export const DURATIONS_MS = { fast: 150, slow: 300 } as const;

export const FONT_FAMILIES = {
	regular: "Inter_400Regular",
	medium: "Inter_500Medium",
	semibold: "Inter_600SemiBold",
	bold: "Inter_700Bold",
} as const;

export const TEXT_STYLES = {
	display: { fontFamily: FONT_FAMILIES.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
	headline: { fontFamily: FONT_FAMILIES.bold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
	title: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
	label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
	body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
	detail: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
	caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 12, lineHeight: 16 },
	section: {
		fontFamily: FONT_FAMILIES.bold,
		fontSize: 12,
		lineHeight: 16,
		letterSpacing: 1.2,
		textTransform: "uppercase",
	},
} satisfies Record<string, TextStyle>;
