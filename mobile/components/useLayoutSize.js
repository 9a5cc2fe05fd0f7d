import {useCallback, useState} from 'react';

/** Returns [size, onLayout]. `size` is null until the view has a width and a height. */
export const useLayoutSize = () => {
  const [size, setSize] = useState(null);

  const onLayout = useCallback(({nativeEvent}) => {
    const {width, height} = nativeEvent.layout;
    if (width > 0 && height > 0) {
      setSize(current =>
        current?.width === width && current.height === height
          ? current
          : {width, height},
      );
    }
  }, []);

  return [size, onLayout];
};
