import type { ReactElement, ReactNode } from "react";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Sheet, type SheetControl } from "./Sheet";
import { SheetBody } from "./SheetBody";

interface ConfirmationSheetProps {
	control: SheetControl;
	title: string;
	message: string;
	confirmLabel: string;
	isDestructive?: boolean;
	onConfirm: () => void;
	children?: ReactNode;
}

export function ConfirmationSheet({
	control,
	title,
	message,
	confirmLabel,
	isDestructive,
	onConfirm,
	children,
}: ConfirmationSheetProps): ReactElement {
	function confirmAction(): void {
		control.onClose();
		onConfirm();
	}

	return (
		<Sheet control={control} title={title}>
			<SheetBody
				actions={
					<>
						<Button label="Cancel" variant="secondary" isFlexible onPress={control.onClose} />
						<Button
							label={confirmLabel}
							variant={isDestructive ? "destructive" : "primary"}
							isFlexible
							onPress={confirmAction}
						/>
					</>
				}
			>
				<AppText>{message}</AppText>
				{children}
			</SheetBody>
		</Sheet>
	);
}
