import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import Flame from "lucide-react-native/icons/flame";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import { ListRow } from "@/components/ui/ListRow";
import { Column } from "@/components/ui/Stack";
import { SPACING } from "@/constants/tokens";
import { DIFFICULTY_LABELS, MONSTER_VARIANT_LABELS } from "@/data/labels";
import { useDisclosure } from "@/hooks/useDisclosure";
import { SourceFields } from "./SourceFields";
import type { DropFormProps } from "./useDropForm";

/** Sums up the difficulty and variant in one row, which expands to their fields. */
export function SourceSummaryRow({ form }: DropFormProps): ReactElement {
	const { isOpen, onToggle } = useDisclosure();
	const { difficulty, variant } = form.draft;
	return (
		<>
			<ListRow
				leading={<IconTile icon={Flame} color="orange" />}
				fieldLabel="Difficulty and variant"
				title={`${DIFFICULTY_LABELS[difficulty]} · ${MONSTER_VARIANT_LABELS[variant]}`}
				trailing={<Icon source={isOpen ? ChevronUp : ChevronDown} color="muted" />}
				isExpanded={isOpen}
				onPress={onToggle}
			/>
			{isOpen && (
				<Column gap="sm" style={styles.fields}>
					<SourceFields form={form} />
				</Column>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	fields: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
