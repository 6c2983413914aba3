import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import type { WebContentProps } from '../../src/services/deviceServices';

const FRAME_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
} as const;

export const WebContent = ({ html, message, style }: WebContentProps) => {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [loadCount, setLoadCount] = useState(0);

  useEffect(() => {
    if (loadCount > 0) {
      frameRef.current?.contentWindow?.postMessage(message, '*');
    }
  }, [loadCount, message]);

  return (
    <View style={style}>
      <iframe
        ref={frameRef}
        title="Web content"
        srcDoc={html}
        style={FRAME_STYLE}
        onLoad={() => setLoadCount(count => count + 1)}
      />
    </View>
  );
};
