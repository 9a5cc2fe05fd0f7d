import {StyleSheet} from 'react-native';
import NativeVideo, {ViewType} from 'react-native-video';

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
    // Android can mirror and round only a texture view.
    viewType={ViewType.TEXTURE}
    style={StyleSheet.absoluteFill}
  />
);

export default Video;
