import {visualScanning} from 'exercise-core';
import {useTranslation} from 'react-i18next';

import AnchorCue from './AnchorCue';
import ScanItem from './ScanItem';
import {useVisualScanning} from './useVisualScanning';
import {useLayoutSize} from '../../../components/useLayoutSize';
import BoardLayout from '../../shared/BoardLayout';
import PillButton from '../../shared/PillButton';
import PromptPill from '../../shared/PromptPill';
import {getStimulusPicture, getStimulusScene} from '../stimulusScenes';

const VisualScanning = ({roundIndex, profile, ...exerciseProps}) => {
  const {t} = useTranslation();
  const [area, onBoardLayout] = useLayoutSize();
  const {boardIndex, items, selectedIds, isOver, selectItem, endBoard} =
    useVisualScanning({...exerciseProps, area});
  const {hasAnchorCue} = visualScanning.getLevelParameters(exerciseProps.level);
  const scene = getStimulusScene(roundIndex);
  const targetPicture = getStimulusPicture(scene, 'target');
  const disabled = isOver || exerciseProps.isPaused;

  return (
    <BoardLayout
      tone={scene.tone}
      prompt={
        <PromptPill picture={targetPicture}>
          {t(`cognitive.visualScanning.prompts.${targetPicture}`)}
        </PromptPill>
      }
      boardHeader={
        hasAnchorCue && (
          <AnchorCue key={boardIndex} side={profile.neglectSide ?? 'left'} />
        )
      }
      footer={
        <PillButton
          variant="outline"
          isSecondary
          icon="checkmark-done"
          label={t('cognitive.visualScanning.done')}
          disabled={disabled}
          onTap={endBoard}
        />
      }
      onBoardLayout={onBoardLayout}>
      {items.map(item => (
        <ScanItem
          key={`${boardIndex}-${item.id}`}
          item={item}
          picture={getStimulusPicture(scene, item.kind, item.id)}
          isSelected={selectedIds.includes(item.id)}
          isBoardOver={isOver}
          disabled={disabled}
          onTap={() => selectItem(item)}
        />
      ))}
    </BoardLayout>
  );
};

export default VisualScanning;
