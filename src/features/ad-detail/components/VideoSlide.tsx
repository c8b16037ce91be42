import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { type PropsWithChildren, useEffect, useRef, useState } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { type Media, MediaImage } from '@/features/ads';
import { galleryStrings } from '@/i18n/adDetail';
import { formatDuration } from '@/i18n/format';
import { useTheme } from '@/theme';
import { Badge, Icon, IconButton, useToast } from '@/ui';

import { HERO_CONTROLS_OFFSET } from '../heroLayout';

interface PlayButtonProps {
  state: 'paused' | 'loading' | 'playing';
  onPress: () => void;
}

/** Covers the slide, so that a tap anywhere plays or pauses. */
function PlayButton({ state, onPress }: PlayButtonProps) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={state === 'playing' ? galleryStrings.pauseVideo : galleryStrings.playVideo}
      onPress={onPress}
      className="absolute inset-0 items-center justify-center"
    >
      {state !== 'playing' && (
        <View className="size-16 items-center justify-center rounded-full bg-scrim">
          {state === 'loading' ? (
            <ActivityIndicator color={colors.white} aria-hidden />
          ) : (
            <Icon name="play" size={30} color="white" />
          )}
        </View>
      )}
    </Pressable>
  );
}

function BottomCorner({ children }: PropsWithChildren) {
  return (
    <View className="absolute start-4" style={{ bottom: HERO_CONTROLS_OFFSET }}>
      {children}
    </View>
  );
}

interface VideoSlideProps {
  media: Media;
  isVisible: boolean;
}

function InlinePlayer({ media, isVisible, onError }: VideoSlideProps & { onError: () => void }) {
  const viewRef = useRef<VideoView>(null);
  // Transcoding changes the URL, and a new source would restart the video.
  const [url] = useState(media.url);
  const player = useVideoPlayer(url, (newPlayer) => {
    newPlayer.loop = true;
  });
  const isPlaying = useEvent(player, 'playingChange')?.isPlaying ?? false;
  const [isLoading, setIsLoading] = useState(true);

  useEventListener(player, 'statusChange', ({ status }) => {
    setIsLoading(status === 'loading');
    if (status === 'error') onError();
  });
  useEffect(() => player.play(), [player]);
  useEffect(() => {
    if (!isVisible) player.pause();
  }, [isVisible, player]);

  const idleState = isLoading ? 'loading' : 'paused';
  return (
    <>
      <VideoView
        ref={viewRef}
        player={player}
        // Inline, the system's controls would lie under the header. Full screen always has them.
        nativeControls={false}
        playsInline
        // Android's default surface ignores the clipping of a scroll view.
        surfaceType="textureView"
        style={{ width: '100%', height: '100%' }}
      />
      <PlayButton
        state={isPlaying ? 'playing' : idleState}
        onPress={() => (isPlaying ? player.pause() : player.play())}
      />
      <BottomCorner>
        <IconButton
          icon="expand"
          variant="onPhoto"
          label={galleryStrings.expandVideo}
          onPress={() => viewRef.current?.enterFullscreen()}
        />
      </BottomCorner>
    </>
  );
}

/** Shows the poster until the first tap, so that opening an ad downloads no video. */
export function VideoSlide({ media, isVisible }: VideoSlideProps) {
  const [hasStarted, setHasStarted] = useState(false);
  const toast = useToast();

  function handleError() {
    setHasStarted(false);
    toast.showError(galleryStrings.videoFailed);
  }

  return (
    <View className="flex-1 bg-black">
      {hasStarted ? (
        <InlinePlayer media={media} isVisible={isVisible} onError={handleError} />
      ) : (
        <>
          <MediaImage media={media} />
          <PlayButton state="paused" onPress={() => setHasStarted(true)} />
          <BottomCorner>
            <Badge tone="onPhoto" icon="videocam" label={formatDuration(media.durationSec ?? 0)} />
          </BottomCorner>
        </>
      )}
    </View>
  );
}
