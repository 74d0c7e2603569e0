import { createContext, use } from "react";
import { PALETTES, type ColorScheme, type Palette } from "@/constants/tokens";

export const ColorSchemeContext = createContext<ColorScheme>("light");

export function useColors(): Palette {
	return PALETTES[use(ColorSchemeContext)];
}
