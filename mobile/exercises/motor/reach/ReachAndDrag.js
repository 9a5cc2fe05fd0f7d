import {useTranslation} from 'react-i18next';

import ReachBoard from './ReachBoard';
import {getReachScene} from './reachScenes';
import {useLayoutSize} from '../../../components/useLayoutSize';
import BoardLayout from '../../shared/BoardLayout';
import PromptPill from '../../shared/PromptPill';

const ReachAndDrag = ({roundIndex, ...exerciseProps}) => {
  const {t} = useTranslation();
  const [area, onBoardLayout] = useLayoutSize();
  const scene = getReachScene(roundIndex);

  return (
    <BoardLayout
      tone={scene.tone}
      prompt={
        <PromptPill>{t(`motor.reachAndDrag.prompts.${scene.name}`)}</PromptPill>
      }
      onBoardLayout={onBoardLayout}>
      {area && (
        <ReachBoard
          key={area.height}
          {...exerciseProps}
          area={area}
          scene={scene}
        />
      )}
    </BoardLayout>
  );
};

export default ReachAndDrag;
