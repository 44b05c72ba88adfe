import { useEffect, useEffectEvent, useState, type ComponentType, type CSSProperties } from 'react';
import type { VideoPlayerProps } from '../../src/native/types/media';
import type { Simulator } from '../Simulator';
import { fetchRemoteFile } from './fileSystem';

const VIDEO_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

/** A video element cannot send headers, so this player downloads the whole clip first. */
export function createFakeVideoPlayer(simulator: Simulator): ComponentType<VideoPlayerProps> {
  return function VideoPlayer({ source, onEnd, onError }) {
    const [objectUrl, setObjectUrl] = useState<string>();
    const loadVideo = useEffectEvent(() =>
      fetchRemoteFile(simulator, source)
        .then(response => response.blob())
        .then(blob => setObjectUrl(URL.createObjectURL(blob)), onError),
    );
    useEffect(() => {
      loadVideo();
    }, [source.uri]);
    return (
      <video
        src={objectUrl}
        controls
        autoPlay
        muted
        onEnded={onEnd}
        onError={onError}
        style={VIDEO_STYLE}
      />
    );
  };
}
