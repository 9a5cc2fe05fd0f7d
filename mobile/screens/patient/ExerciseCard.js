import {useTranslation} from 'react-i18next';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ExerciseTile from '../../components/ExerciseTile';
import Icon from '../../components/Icon';
import ItemRow from '../../components/ItemRow';
import ListRow from '../../components/ListRow';
import {useCatalogue} from '../../src/hooks/catalogue';
import {useTheme} from '../../src/theme';

const APPEARANCES = {
  toDo: {
    icon: 'play-circle-outline',
    iconColor: 'link',
    textColor: 'secondaryText',
  },
  done: {icon: 'checkmark-circle', iconColor: 'success', textColor: 'success'},
  rest: {icon: 'pause-circle', iconColor: 'warning', textColor: 'warning'},
};

const ExerciseCard = ({exerciseId, status = 'toDo', subtitle, onPress}) => {
  const {t} = useTranslation();
  const {isCramped} = useTheme();
  const exercise = useCatalogue()[exerciseId];
  const title = t(`catalogue.titles.${exerciseId}`);
  const {icon, iconColor, textColor} = APPEARANCES[status];
  const tile = <ExerciseTile exercise={exercise} size={56} />;
  const statusIcon = <Icon name={icon} size={36} color={iconColor} />;

  return (
    <Card aria-label={`${title}, ${subtitle}`} onPress={onPress}>
      {isCramped ? (
        <>
          <ListRow leading={tile} title={title} />
          <ItemRow trailing={statusIcon}>
            <AppText color={textColor}>{subtitle}</AppText>
          </ItemRow>
        </>
      ) : (
        <ListRow
          leading={tile}
          title={title}
          subtitle={subtitle}
          subtitleColor={textColor}
          trailing={statusIcon}
        />
      )}
    </Card>
  );
};

export default ExerciseCard;
