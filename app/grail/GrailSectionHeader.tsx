import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SectionHeader } from "@/components/ui/SectionHeader";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TOUCH_SIZE } from "@/constants/tokens";
import type { GrailSection } from "@/engine/grail/grailSections";
import { useAppNavigation } from "@/hooks/useAppNavigation";
import { useProgress } from "@/hooks/useProgress";

interface GrailSectionHeaderProps {
	section: GrailSection;
}

/** The count covers the whole section, whatever the filters. A set's header opens the set. */
export function GrailSectionHeader({
	section: { title, kind, items },
}: GrailSectionHeaderProps): ReactElement {
	const navigation = useAppNavigation();
	const { foundCount, totalCount } = useProgress(items);
	const countText = `${foundCount}/${totalCount}`;

	if (kind === "unique") {
		return <SectionHeader title={title} detail={countText} />;
	}
	return (
		<Touchable onPress={() => navigation.push("SetDetail", { setName: title })} style={styles.link}>
			<SectionHeader title={`${title} ›`} detail={countText} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	link: { minHeight: MIN_TOUCH_SIZE, justifyContent: "flex-end" },
});
