import {useEffect, useRef} from 'react';

const STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
};

/** The props of mobile/src/services/Video.js, on the browser's own element. */
const Video = ({uri, isPaused, onError}) => {
  const videoRef = useRef(null);

  useEffect(() => {
    if (isPaused) {
      videoRef.current.pause();
    } else {
      // A pause or an unmount rejects a pending play(). Real failures reach onError.
      Promise.allSettled([videoRef.current.play()]);
    }
  }, [uri, isPaused]);

  return (
    <video
      ref={videoRef}
      src={uri}
      onError={onError}
      muted
      loop
      playsInline
      style={STYLE}
    />
  );
};

export default Video;
