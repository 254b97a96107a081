import { useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { View } from 'react-native';

import { MedicationAvatar } from 'components/MedicationAvatar';
import { AdaptiveCell, AdaptiveRow, Badge, Card, Column, Divider, Row, Text, Touchable } from 'components/ui';
import { useAppStore, useLocale } from 'contexts/AppContext';
import { useTheme } from 'contexts/ThemeContext';
import { describeUsualDose } from 'domain/doseText';
import { getDisplayName } from 'domain/records';
import { LogButton } from 'features/doses/components/LogButton';
import { styles } from 'features/medications/components/MedicationCard.style';
import { describeMedicationCard } from 'features/medications/describeMedicationCard';
import { selectDataWithPendingDoses, selectNow } from 'store/selectors';

const MAX_NAME_LENGTH_BESIDE_BUTTON = 32;

export function MedicationCard({ medication, onOpenLogSheet }) {
  const content = describeMedicationCard(
    useAppStore(selectDataWithPendingDoses),
    medication,
    useAppStore(selectNow),
    useLocale(),
  );
  return <MemoizedCardView medication={medication} onOpenLogSheet={onOpenLogSheet} {...content} />;
}

function CardView({ medication, badge, waitProgress, figures, spokenSummary, onOpenLogSheet }) {
  const navigation = useNavigation();
  const { isStacked } = useTheme();
  const name = getDisplayName(medication);
  const isNameLong = name.length > MAX_NAME_LENGTH_BESIDE_BUTTON;
  const isButtonBelow = isStacked || isNameLong;
  // Large text moves otherFigures below the Log button, which would otherwise stand beside the next card's badge.
  const [lastDoseFigure, ...otherFigures] = figures;

  // The Log button is a sibling of the summary, because a screen reader cannot reach a button inside a button.
  return (
    <Card gap="none" style={styles.card}>
      <Touchable
        aria-label={spokenSummary}
        style={styles.summary}
        onPress={() => navigation.navigate('MedicationDetail', { medicationId: medication.id })}
      >
        <Row align={isButtonBelow ? 'flex-start' : 'center'} style={!isButtonBelow && styles.headerBesideButton}>
          {!isStacked && <MedicationAvatar medication={medication} waitProgress={waitProgress} />}
          <Column isFlexible>
            <Text variant={isNameLong ? 'body' : 'heading'} weight="bold">
              {name}
            </Text>
            <Text variant="secondary" color="onSurfaceVariant">
              {describeUsualDose(medication)}
            </Text>
          </Column>
        </Row>
        <Row wraps gap="sm">
          <Badge accessible={false} tone={badge.tone} label={badge.label} />
          <Text variant="secondary" color="onSurfaceVariant">
            {badge.detail}
          </Text>
        </Row>
        <Figures figures={isStacked ? [lastDoseFigure] : figures} />
      </Touchable>
      <View style={isButtonBelow ? styles.buttonBelow : styles.buttonBeside}>
        {/* With large text the name can have scrolled away. A long name would make the button fill the screen. */}
        <LogButton
          medication={medication}
          showsName={isStacked && !isNameLong}
          onPress={() => onOpenLogSheet({ medicationId: medication.id })}
        />
      </View>
      {isStacked && (
        <View aria-hidden style={[styles.summary, styles.figuresBelowButton]}>
          <Figures figures={otherFigures} />
        </View>
      )}
    </Card>
  );
}

function Figures({ figures }) {
  return (
    <>
      <Divider />
      <AdaptiveRow gap="sm" align="flex-start">
        {figures.map((figure) => (
          <Figure key={figure.label} {...figure} />
        ))}
      </AdaptiveRow>
    </>
  );
}

function Figure({ label, value, isWarning }) {
  return (
    <AdaptiveCell>
      <Text variant="caption" color="onSurfaceVariant">
        {label}
      </Text>
      <Text variant="secondary" weight="semibold" color={isWarning ? 'onWarningContainer' : 'onSurface'}>
        {value}
      </Text>
    </AdaptiveCell>
  );
}

const MemoizedCardView = memo(CardView, isEqual);
