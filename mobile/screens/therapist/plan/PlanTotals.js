import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import {Column, Row} from '../../../components/layout';
import {useCatalogue} from '../../../src/hooks/catalogue';
import {useFormat} from '../../../src/locales/useFormat';
import {
  WEEKDAY_INDEXES,
  computeWeekdayMinutes,
} from '../../../src/schedule/dueItems';
import {useTheme} from '../../../src/theme';
import {DISCIPLINES} from '../../../src/therapy/domains';
import {computeWeeklyMinutes} from '../../../src/therapy/planItems';

/** A plan's minutes for the week, for each discipline and for each weekday. */
const PlanTotals = ({items, baseItems}) => {
  const {t} = useTranslation();
  const {formatShortWeekday} = useFormat();
  const {tones} = useTheme();
  const catalogue = useCatalogue();
  const weeklyMinutes = computeWeeklyMinutes(items);
  const difference = weeklyMinutes - computeWeeklyMinutes(baseItems);
  const disciplineTotals = DISCIPLINES.map(discipline => ({
    discipline,
    minutes: computeWeeklyMinutes(
      items.filter(
        item => catalogue[item.exerciseId].discipline === discipline,
      ),
    ),
  })).filter(({minutes}) => minutes > 0);

  return (
    <Card>
      <Row>
        <Column fill>
          <AppText variant="subtitle">
            {t('plan.weeklyMinutes', {minutes: weeklyMinutes})}
          </AppText>
        </Column>
        {difference !== 0 && baseItems.length > 0 && (
          <Badge
            tone="primary"
            label={t('common.minutesShort', {
              minutes: `${difference > 0 ? '+' : '−'}${Math.abs(difference)}`,
            })}
          />
        )}
      </Row>
      <Row gap={4} aria-hidden>
        {disciplineTotals.map(({discipline, minutes}) => (
          <View
            key={discipline}
            style={[
              styles.segment,
              {flex: minutes, backgroundColor: tones[discipline].solid},
            ]}
          />
        ))}
      </Row>
      <Row gap={6} wrap>
        {disciplineTotals.map(({discipline, minutes}) => (
          <Badge
            key={discipline}
            tone={discipline}
            label={`${t(`catalogue.disciplines.${discipline}`)} ${minutes}`}
          />
        ))}
      </Row>
      <Row gap={0}>
        {WEEKDAY_INDEXES.map(index => (
          <Column key={index} accessible gap={0} fill isCentered>
            <AppText variant="caption" color="secondaryText">
              {formatShortWeekday(index)}
            </AppText>
            <AppText variant="label">
              {computeWeekdayMinutes(items, index) || '–'}
            </AppText>
          </Column>
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({segment: {height: 10, borderRadius: 5}});

export default PlanTotals;
