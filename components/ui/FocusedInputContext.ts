import { createContext } from "react";
import type { TextInput } from "react-native";

/** A field calls this with its input when it gains focus, and with null when it loses it. */
export const FocusedInputContext = createContext<((input: TextInput | null) => void) | null>(null);
