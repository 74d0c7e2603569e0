import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { useStore } from "zustand";
import { RADII, SPACING } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";
import type { SearchText } from "@/hooks/useSearchText";
import { AppTextInput } from "./AppTextInput";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";

const MAX_QUERY_LENGTH = 100;

interface SearchBarProps {
	placeholder: string;
	search: SearchText;
	/** A control beside the field, such as a `FilterButton`. */
	children?: ReactNode;
}

export function SearchBar({ placeholder, search, children }: SearchBarProps): ReactElement {
	const colors = useColors();
	const text = useStore(search.textStore);
	return (
		<Row gap="sm" align="stretch">
			<Row isFlexible style={[styles.field, { backgroundColor: colors.sunken }]}>
				<Icon source={Search} color="muted" />
				<AppTextInput
					role="searchbox"
					aria-label={placeholder}
					placeholder={placeholder}
					value={text}
					onChangeText={search.setText}
					maxLength={MAX_QUERY_LENGTH}
					autoCapitalize="none"
					autoCorrect={false}
					returnKeyType="search"
					style={styles.input}
				/>
				{text !== "" && (
					<IconButton
						icon={X}
						label="Clear search"
						color="muted"
						onPress={() => search.setText("")}
					/>
				)}
			</Row>
			{children}
		</Row>
	);
}

const styles = StyleSheet.create({
	field: { minHeight: 48, paddingLeft: SPACING.md, borderRadius: RADII.button },
	input: { paddingHorizontal: SPACING.sm },
});
