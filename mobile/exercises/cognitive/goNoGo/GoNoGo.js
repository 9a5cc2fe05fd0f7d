import {useTranslation} from 'react-i18next';

import GoNoGoBoard from './GoNoGoBoard';
import {useLayoutSize} from '../../../components/useLayoutSize';
import BoardLayout from '../../shared/BoardLayout';
import PromptPill from '../../shared/PromptPill';
import {getStimulusPicture, getStimulusScene} from '../stimulusScenes';

const GoNoGo = ({roundIndex, ...exerciseProps}) => {
  const {t} = useTranslation();
  const [area, onBoardLayout] = useLayoutSize();
  const scene = getStimulusScene(roundIndex);
  const targetPicture = getStimulusPicture(scene, 'target');

  return (
    <BoardLayout
      tone={scene.tone}
      prompt={
        <PromptPill picture={targetPicture}>
          {t(`cognitive.goNoGo.prompts.${targetPicture}`)}
        </PromptPill>
      }
      onBoardLayout={onBoardLayout}>
      {area && <GoNoGoBoard {...exerciseProps} area={area} scene={scene} />}
    </BoardLayout>
  );
};

export default GoNoGo;
