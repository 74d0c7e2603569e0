import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/Button";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Sheet } from "@/components/ui/Sheet";
import { SheetBody } from "@/components/ui/SheetBody";
import { RULESET_LABELS } from "@/data/labels";
import { hasFieldErrors } from "@/engine/common/fieldErrors";
import type { ApplicableSettings } from "@/engine/drops/applicableSettings";
import { describeDropSettings } from "@/engine/drops/describeDropSettings";
import { getDropSettings, validateDropInputs, type DropInputs } from "@/engine/drops/dropInputs";
import { useDataset } from "@/hooks/useDataset";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useValidatedInputs } from "@/hooks/useValidatedInputs";
import { DropSettingsFields } from "./DropSettingsFields";

interface DropSettingsRowProps {
	inputs: DropInputs;
	applicableSettings: ApplicableSettings;
	/** Called with valid inputs only. */
	onChange: (inputs: DropInputs) => void;
}

interface DropSettingsFormProps extends DropSettingsRowProps {
	onDone: () => void;
}

function DropSettingsForm({
	inputs,
	applicableSettings,
	onChange,
	onDone,
}: DropSettingsFormProps): ReactElement {
	const form = useValidatedInputs(inputs, validateDropInputs, onChange);
	return (
		<SheetBody
			actions={
				<Button label="Done" isFlexible isDisabled={hasFieldErrors(form.errors)} onPress={onDone} />
			}
		>
			<DropSettingsFields form={form} applicableSettings={applicableSettings} />
		</SheetBody>
	);
}

/** Sums up the settings and names the game. It opens the sheet that changes the settings. */
export function DropSettingsRow(props: DropSettingsRowProps): ReactElement {
	const { ruleset } = useDataset();
	const sheet = useDisclosure();
	return (
		<>
			<ListRow
				leading={<IconTile icon={SlidersHorizontal} color="blue" />}
				fieldLabel="Drop settings"
				title={describeDropSettings(getDropSettings(props.inputs), props.applicableSettings)}
				subtitle={RULESET_LABELS[ruleset]}
				onPress={sheet.onOpen}
			/>
			<Sheet control={sheet} title="Drop settings">
				<DropSettingsForm {...props} onDone={sheet.onClose} />
			</Sheet>
		</>
	);
}
