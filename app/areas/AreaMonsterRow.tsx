import compact from "lodash/compact";
import type { ReactElement } from "react";
import { MonsterTile } from "@/components/game/drops/MonsterTile";
import { ListRow } from "@/components/ui/ListRow";
import { MONSTER_VARIANT_LABELS } from "@/data/labels";
import type { AreaMonster } from "@/engine/areas/areaMonsters";
import { useAppNavigation } from "@/hooks/useAppNavigation";

interface AreaMonsterRowProps {
	monster: AreaMonster;
}

export function AreaMonsterRow({ monster }: AreaMonsterRowProps): ReactElement {
	const navigation = useAppNavigation();
	const { source, name, kind, level } = monster;
	const showsVariant = kind === "ordinary" && source.variant !== "normal";
	return (
		<ListRow
			leading={<MonsterTile monsterId={source.monsterId} />}
			title={name}
			subtitle={compact([
				`Level ${level}`,
				showsVariant && MONSTER_VARIANT_LABELS[source.variant],
			]).join(" · ")}
			onPress={() => navigation.push("DropCalculator", { inputs: source })}
		/>
	);
}
