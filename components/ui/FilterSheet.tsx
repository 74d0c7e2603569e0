import type { ReactElement, ReactNode } from "react";
import { Button } from "./Button";
import { Sheet, type SheetControl } from "./Sheet";
import { SheetBody } from "./SheetBody";

interface FilterSheetProps {
	control: SheetControl;
	/** What the filters match, such as "2 runewords". */
	resultText: string;
	onClear: () => void;
	children: ReactNode;
}

/** Filters apply as they change, so the main button only closes the sheet. */
export function FilterSheet({
	control,
	resultText,
	onClear,
	children,
}: FilterSheetProps): ReactElement {
	return (
		<Sheet control={control} title="Filters">
			<SheetBody
				actions={
					<>
						<Button label="Clear" variant="secondary" onPress={onClear} />
						<Button label={`Show ${resultText}`} isFlexible onPress={control.onClose} />
					</>
				}
			>
				{children}
			</SheetBody>
		</Sheet>
	);
}
