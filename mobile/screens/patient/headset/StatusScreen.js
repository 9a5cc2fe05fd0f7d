import HeadsetHeader from './HeadsetHeader';
import HeadsetStatus from '../../../components/HeadsetStatus';
import Screen from '../../../components/Screen';

/** A screen that shows one HeadsetStatus, below an optional `banner`. */
const StatusScreen = ({assignment, banner, footer, onBack, ...statusProps}) => (
  <Screen
    header={
      <HeadsetHeader
        assignment={assignment}
        spokenText={`${statusProps.title}. ${statusProps.message}`}
        onBack={onBack}
      />
    }
    footer={footer}>
    {banner}
    <HeadsetStatus {...statusProps} />
  </Screen>
);

export default StatusScreen;
