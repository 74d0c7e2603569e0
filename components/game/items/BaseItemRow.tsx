import compact from "lodash/compact";
import type { ReactElement } from "react";
import { IconTile, type TileSize } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { formatBaseType } from "@/data/labels";
import type { BaseItem } from "@/data/types/catalogue";
import { useAppNavigation } from "@/hooks/useAppNavigation";

interface BaseItemRowProps {
	baseItem: BaseItem;
	tileSize?: TileSize;
}

export function BaseItemRow({ baseItem, tileSize }: BaseItemRowProps): ReactElement {
	const navigation = useAppNavigation();
	const { code, name, category, reqStrength, reqDexterity } = baseItem;
	const details = compact([
		formatBaseType(baseItem),
		reqStrength > 0 && `${reqStrength}\u00a0str`,
		reqDexterity > 0 && `${reqDexterity}\u00a0dex`,
	]);
	return (
		<ListRow
			leading={<IconTile icon={category} size={tileSize} />}
			title={name}
			subtitle={details.join(" · ")}
			onPress={() => navigation.push("BaseItemDetail", { baseCode: code })}
		/>
	);
}
