import { useState, type ReactElement } from "react";
import type { Option } from "@/components/ui/options";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Toolbar } from "@/components/ui/Toolbar";
import type { DropCalculatorView, ScreenProps } from "@/hooks/useAppNavigation";
import { BestSourcesView } from "./BestSourcesView";
import { ChanceView } from "./ChanceView";
import { LootTableView } from "./LootTableView";
import { useDropForm } from "./useDropForm";

const VIEW_OPTIONS: Option<DropCalculatorView>[] = [
	{ value: "chance", label: "Chance" },
	{ value: "bestSources", label: "Best sources" },
	{ value: "lootTable", label: "Loot table" },
];

export function DropCalculatorScreen({
	route: { params },
}: ScreenProps<"DropCalculator">): ReactElement {
	const form = useDropForm(params?.inputs);
	const [view, setView] = useState(params?.view ?? "chance");

	function changeView(nextView: DropCalculatorView): void {
		// The other views have no inline errors, so an invalid draft is discarded.
		form.updateInputs(form.validInputs);
		setView(nextView);
	}

	return (
		<>
			<Toolbar>
				<SegmentedControl label="View" options={VIEW_OPTIONS} value={view} onChange={changeView} />
			</Toolbar>
			{view === "chance" && <ChanceView form={form} />}
			{view === "bestSources" && <BestSourcesView form={form} />}
			{view === "lootTable" && (
				<LootTableView form={form} isInitiallyMissingOnly={params?.isMissingOnly ?? false} />
			)}
		</>
	);
}
