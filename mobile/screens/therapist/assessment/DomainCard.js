import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import ScoreGrid from './ScoreGrid';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import TextField from '../../../components/fields/TextField';
import Icon from '../../../components/Icon';
import ItemRow from '../../../components/ItemRow';
import {Column, Row} from '../../../components/layout';
import {useFormat} from '../../../src/locales/useFormat';
import {getScaleIndex} from '../../../src/therapy/domains';

const ScoreBadge = ({score, previous}) => {
  const {t} = useTranslation();
  if (score === null) {
    return (
      <AppText variant="caption" color="secondaryText">
        {t('assessment.notAssessed')}
      </AppText>
    );
  }
  if (!previous) {
    return (
      <Badge tone="primary" label={t('assessment.change.first', {score})} />
    );
  }
  const values = {score, difference: Math.abs(score - previous.score)};
  if (score > previous.score) {
    return (
      <Badge
        tone="success"
        icon="trending-up"
        label={t('assessment.change.up', values)}
      />
    );
  }
  if (score < previous.score) {
    return (
      <Badge
        tone="warning"
        icon="trending-down"
        label={t('assessment.change.down', values)}
      />
    );
  }
  return <Badge label={t('assessment.change.same', values)} />;
};

/** `children` moves below `title` if they do not fit side by side. */
const TitleRow = ({title, children}) => (
  <Row gap={4} wrap style={styles.titleRow}>
    <AppText variant="heading" style={styles.title}>
      {title}
    </AppText>
    {children}
  </Row>
);

const DomainCard = ({
  domain,
  score,
  note,
  previous,
  isOpen,
  onOpen,
  onScoreChange,
  onNoteChange,
}) => {
  const {t} = useTranslation();
  const {formatShortDate} = useFormat();
  const title = t(`catalogue.domains.${domain}`);

  if (!isOpen) {
    return (
      <Card aria-expanded={false} onPress={onOpen} style={styles.collapsed}>
        <ItemRow trailing={<Icon name="chevron-down" color="secondaryText" />}>
          <TitleRow title={title}>
            <ScoreBadge score={score} previous={previous} />
          </TitleRow>
        </ItemRow>
      </Card>
    );
  }

  const scale = t(`assessment.scales.${domain}`, {returnObjects: true});
  const previousText = previous && (
    <AppText variant="caption" color="secondaryText">
      {t('assessment.previous', {
        score: previous.score,
        date: formatShortDate(previous.createdAt),
      })}
    </AppText>
  );
  return (
    <Card style={styles.expanded}>
      <TitleRow title={title}>{previousText}</TitleRow>
      <ScoreGrid label={title} value={score} onChange={onScoreChange} />
      <Row>
        <Column fill>
          <AppText variant="caption" color="secondaryText" aria-live="polite">
            {score === null
              ? `0: ${scale[0]}\n10: ${scale.at(-1)}`
              : `${score}: ${scale[getScaleIndex(score)]}`}
          </AppText>
        </Column>
        {note === undefined && (
          <Button
            variant="text"
            label={t('assessment.addNote')}
            onPress={() => onNoteChange('')}
          />
        )}
      </Row>
      {note !== undefined && (
        <TextField
          label={t('assessment.note')}
          value={note}
          onChange={onNoteChange}
          maxLength={1000}
          multiline
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  titleRow: {justifyContent: 'space-between', paddingVertical: 12},
  title: {flexShrink: 1},
  collapsed: {paddingVertical: 2},
  expanded: {gap: 8, paddingTop: 2},
});

export default DomainCard;
