import type { ReactElement } from "react";
import { CheckMark } from "./CheckMark";
import { ListRow } from "./ListRow";

interface CheckboxRowProps {
	label: string;
	description?: string;
	isChecked: boolean;
	onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({
	label,
	description,
	isChecked,
	onChange,
}: CheckboxRowProps): ReactElement {
	return (
		<ListRow
			role="checkbox"
			isChecked={isChecked}
			title={label}
			subtitle={description}
			trailing={<CheckMark isChecked={isChecked} />}
			onPress={() => onChange(!isChecked)}
		/>
	);
}
