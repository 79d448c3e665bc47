import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useGrayscaleToggle } from '../../hooks/grayscale/useGrayscaleToggle';
import { SPACING } from '../../theme/tokens';
import { Notice } from '../common/Notice';
import { SwitchRow } from '../common/SwitchRow';

interface GrayscaleToggleProps {
  isGranted: boolean;
  isDisabled: boolean;
  onOpenGuide(): void;
}

/** The manual switch, with the system's refusal below it. */
export function GrayscaleToggle({
  isGranted,
  isDisabled,
  onOpenGuide,
}: GrayscaleToggleProps): ReactElement {
  const { isOn, statusText, errorMessage, setIsOn } = useGrayscaleToggle(isGranted);
  return (
    <View style={errorMessage !== null && styles.refused}>
      <SwitchRow
        icon="contrast"
        title="Grayscale"
        subtitle={statusText}
        isOn={isOn}
        isDisabled={isDisabled}
        onChange={setIsOn}
      />
      {errorMessage !== null && (
        <Notice
          colorRole="error"
          message={errorMessage}
          actionLabel="Guide"
          actionAccessibilityLabel="Open the grayscale guide"
          onAction={onOpenGuide}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  refused: { paddingBottom: SPACING.md },
});
