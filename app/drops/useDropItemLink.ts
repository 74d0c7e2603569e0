import type { DropItem } from "@/engine/drops/dropItems";
import { useAppNavigation } from "@/hooks/useAppNavigation";

/** Returns a function that opens the item's screen, or undefined when it has none. */
export function useDropItemLink({ id, kind }: DropItem): (() => void) | undefined {
	const navigation = useAppNavigation();
	switch (kind) {
		case "unique":
		case "set":
			return () => navigation.push("ItemDetail", { itemId: id });
		case "rune":
			return () => navigation.push("RuneDetail", { runeCode: id });
		case "base":
			return () => navigation.push("BaseItemDetail", { baseCode: id });
		case "misc":
			return undefined;
	}
}
