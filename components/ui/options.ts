export interface Option<Value> {
	value: Value;
	label: string;
	description?: string;
	isDisabled?: boolean;
}

export function createOptions<Value extends string>(
	values: readonly Value[],
	labels: Record<Value, string>,
	enabledValues = values,
): Option<Value>[] {
	return values.map((value) => ({
		value,
		label: labels[value],
		isDisabled: !enabledValues.includes(value),
	}));
}
