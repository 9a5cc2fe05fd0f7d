import {StyleSheet} from 'react-native';
import NativeVideo from 'react-native-video';

/** Loops the silent video at `uri` across its parent, without interrupting speech. */
const Video = ({uri, isPaused, onError}) => (
  <NativeVideo
    source={{uri}}
    paused={isPaused}
    onError={onError}
    muted
    repeat
    disableFocus
    mixWithOthers="mix"
    preventsDisplaySleepDuringVideoPlayback={false}
    resizeMode="cover"
    style={StyleSheet.absoluteFill}
  />
);

export default Video;
