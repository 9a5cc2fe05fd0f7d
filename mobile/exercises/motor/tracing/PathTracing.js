import {useTranslation} from 'react-i18next';

import TracingBoard from './TracingBoard';
import {useLayoutSize} from '../../../components/useLayoutSize';
import BoardLayout from '../../shared/BoardLayout';
import PromptPill from '../../shared/PromptPill';

const SCENES = [
  {tone: 'motor', marker: 'honeybee', target: 'sunflower'},
  {tone: 'cognitive', marker: 'sailboat', target: 'desert-island'},
  {tone: 'warning', marker: 'automobile', target: 'house-with-garden'},
  {tone: 'primary', marker: 'rocket', target: 'ringed-planet'},
  {tone: 'success', marker: 'lady-beetle', target: 'four-leaf-clover'},
];

const PathTracing = ({roundIndex, ...exerciseProps}) => {
  const {t} = useTranslation();
  const [area, onBoardLayout] = useLayoutSize();
  const scene = SCENES[roundIndex % SCENES.length];

  return (
    <BoardLayout
      tone={scene.tone}
      prompt={<PromptPill>{t('motor.pathTracing.prompt')}</PromptPill>}
      onBoardLayout={onBoardLayout}>
      {area && (
        <TracingBoard
          key={area.height}
          {...exerciseProps}
          area={area}
          scene={scene}
        />
      )}
    </BoardLayout>
  );
};

export default PathTracing;
