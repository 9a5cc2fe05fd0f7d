import {useTranslation} from 'react-i18next';

import Card from '../../components/Card';
import ExerciseTile from '../../components/ExerciseTile';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import {useCatalogue} from '../../src/hooks/catalogue';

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
  const exercise = useCatalogue()[exerciseId];
  const title = t(`catalogue.titles.${exerciseId}`);
  const {icon, iconColor, textColor} = APPEARANCES[status];

  return (
    <Card aria-label={`${title}, ${subtitle}`} onPress={onPress}>
      <ListRow
        leading={<ExerciseTile exercise={exercise} size={56} />}
        title={title}
        subtitle={subtitle}
        subtitleColor={textColor}
        trailing={<Icon name={icon} size={36} color={iconColor} />}
      />
    </Card>
  );
};

export default ExerciseCard;
