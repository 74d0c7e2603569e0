import { Component, type ReactElement, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { Column } from "@/components/ui/Stack";
import { SCREEN_MARGIN } from "@/constants/tokens";
import { useColors } from "@/hooks/useColors";

interface RecoveryScreenProps {
	onRestart: () => void;
}

function RecoveryScreen({ onRestart }: RecoveryScreenProps): ReactElement {
	const colors = useColors();
	return (
		<Column
			isFlexible
			justify="center"
			style={[styles.screen, { backgroundColor: colors.background }]}
		>
			<EmptyState
				icon="skull"
				title="Something went wrong"
				message="This screen couldn't be shown. Your grail, runes and favourites are safe."
				action={{ label: "Start again", onPress: onRestart }}
			/>
		</Column>
	);
}

interface ErrorBoundaryProps {
	children: ReactNode;
}

interface ErrorBoundaryState {
	hasError: boolean;
}

/** Restarting mounts the children anew. The stores live above this boundary, so they are kept. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
	state: ErrorBoundaryState = { hasError: false };

	static getDerivedStateFromError(): ErrorBoundaryState {
		return { hasError: true };
	}

	render(): ReactNode {
		return this.state.hasError ? (
			<RecoveryScreen onRestart={() => this.setState({ hasError: false })} />
		) : (
			this.props.children
		);
	}
}

const styles = StyleSheet.create({
	screen: { padding: SCREEN_MARGIN },
});
