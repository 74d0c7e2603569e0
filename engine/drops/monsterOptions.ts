import compact from "lodash/compact";
import groupBy from "lodash/groupBy";
import sortBy from "lodash/sortBy";
import uniq from "lodash/uniq";
import { DIFFICULTY_LABELS } from "@/data/labels";
import { memoizeByReference } from "@/data/memoizeByReference";
import type { Dataset } from "@/data/types/dataset";
import { MONSTER_VARIANTS, type AreaSpawns, type MonsterKind } from "@/data/types/drops";
import { DIFFICULTIES } from "@/data/types/game";
import { moveIdsToFront } from "../common/moveIdsToFront";
import { createSearch } from "../search/createSearch";
import { getSourceAreaName } from "./dropSources";

interface MonsterOption {
	id: string;
	name: string;
	kind: MonsterKind;
	/** Where the monster spawns. No two options have both the same name and the same location. */
	location: string;
}

const KIND_ORDER: MonsterKind[] = ["boss", "superUnique", "ordinary"];

// The last three are Eldritch, Shenk and Nihlathak.
const POPULAR_MONSTER_IDS = [
	"andariel",
	"duriel",
	"mephisto",
	"diablo",
	"baalcrab",
	"Pindleskin",
	"The Countess",
	"summoner",
	"hellbovine",
	"Megaflow Rectifier",
	"Siege Boss",
	"Nihlathak Boss",
];

function groupSpawnsByMonster(dataset: Dataset): Map<string, AreaSpawns[]> {
	const spawnsByMonsterId = new Map<string, AreaSpawns[]>(
		dataset.monsters.map(({ id }) => [id, []]),
	);
	for (const areaSpawns of dataset.spawns) {
		for (const monsterId of new Set(Object.values(areaSpawns.monsterIds).flat())) {
			spawnsByMonsterId.get(monsterId)?.push(areaSpawns);
		}
	}
	return spawnsByMonsterId;
}

function describeLocation(dataset: Dataset, monsterId: string, spawns: AreaSpawns[]): string {
	const difficulties = uniq(spawns.map(({ difficulty }) => DIFFICULTY_LABELS[difficulty]));
	const variants = MONSTER_VARIANTS.filter((variant) =>
		spawns.some(({ monsterIds }) => monsterIds[variant]?.includes(monsterId)),
	);
	return compact([
		variants.every((variant) => variant === "minion") && "Minion",
		difficulties.length < DIFFICULTIES.length && difficulties.join(" and "),
		uniq(spawns.map((areaSpawns) => getSourceAreaName(dataset, areaSpawns))).join(", "),
	]).join(" · ");
}

/** Some areas hold several kinds of one monster, such as a fire and a cold Horror Mage. */
function numberDuplicates(options: MonsterOption[]): MonsterOption[] {
	if (options.length === 1) {
		return options;
	}
	return options.map((option, index) => ({
		...option,
		location: `Kind ${index + 1} · ${option.location}`,
	}));
}

const listMonsterOptions = memoizeByReference((dataset: Dataset) => {
	const spawnsByMonsterId = groupSpawnsByMonster(dataset);
	const options = dataset.monsters.map(({ id, name, kind }) => ({
		id,
		name,
		kind,
		location: describeLocation(dataset, id, spawnsByMonsterId.get(id) ?? []),
	}));
	const distinctOptions = Object.values(
		groupBy(options, ({ name, location }) => name + location),
	).flatMap(numberDuplicates);
	const sortedOptions = sortBy(distinctOptions, [
		({ kind }) => KIND_ORDER.indexOf(kind),
		({ name }) => name,
	]);
	return moveIdsToFront(sortedOptions, POPULAR_MONSTER_IDS);
});

/** Without a query: well-known targets, then bosses, super uniques and ordinary monsters. */
export const searchMonsterOptions = createSearch(listMonsterOptions, ({ name, location }) => ({
	name,
	keywords: [location],
}));
