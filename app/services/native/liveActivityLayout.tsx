import { Capsule, HStack, Image, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  activityBackgroundTint,
  background,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  opacity,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { Team } from '../../../models/scoring';
import type { Colors } from '../../config/colors';
import type { LiveScore } from './types';

interface LiveActivityProps {
  score: LiveScore;
  colors: Colors;
}

/**
 * Babel turns this function into a string that the widget extension evaluates. It can use only
 * its arguments and the names imported from `@expo/ui`, so its helpers are declared inside it.
 */
export function layOutLiveActivity(
  { score, colors }: LiveActivityProps,
  { isStale }: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const palettes = {
    A: { fill: colors.teamA, label: colors.onTeamA, text: colors.accentText },
    B: { fill: colors.teamB, label: colors.onTeamB, text: colors.teamBText },
  };
  const staleOpacity = opacity(isStale ? 0.55 : 1);

  function getTextStyle(size: number, color: string) {
    return [
      font({ size, weight: 'bold' }),
      monospacedDigit(),
      foregroundStyle(color),
      lineLimit(1),
      minimumScaleFactor(0.6),
    ];
  }

  function renderBall(team: Team, color: string) {
    return (
      <Image
        systemName="volleyball.fill"
        size={13}
        color={color}
        modifiers={[opacity(score.sides[team].isServing ? 1 : 0)]}
      />
    );
  }

  function renderPanel(team: Team, pointsSize: number) {
    const side = score.sides[team];
    const palette = palettes[team];
    return (
      <VStack
        spacing={2}
        modifiers={[
          padding({ all: 8 }),
          frame({ maxWidth: Infinity }),
          background(palette.fill),
          cornerRadius(16),
          staleOpacity,
        ]}
      >
        <Text modifiers={getTextStyle(14, palette.label)}>{side.name}</Text>
        <HStack spacing={3}>
          {Array.from({ length: score.setsToWin }, (_, index) => (
            <Capsule
              key={index}
              modifiers={[
                frame({ width: 12, height: 4 }),
                foregroundStyle(palette.label),
                opacity(index < side.setsWon ? 1 : 0.25),
              ]}
            />
          ))}
        </HStack>
        <Text modifiers={getTextStyle(pointsSize, palette.label)}>{String(side.points)}</Text>
        {renderBall(team, palette.label)}
      </VStack>
    );
  }

  function renderPoints(team: Team, size: number) {
    return (
      <HStack spacing={3} modifiers={[staleOpacity]}>
        {team === 'A' ? renderBall(team, palettes[team].text) : null}
        <Text modifiers={getTextStyle(size, palettes[team].text)}>
          {String(score.sides[team].points)}
        </Text>
        {team === 'B' ? renderBall(team, palettes[team].text) : null}
      </HStack>
    );
  }

  function renderCountdown(size: number) {
    if (!score.countdown) return null;
    const timerInterval = {
      lower: new Date(score.countdown.startsAt),
      upper: new Date(score.countdown.endsAt),
    };
    return (
      <Text
        timerInterval={timerInterval}
        countsDown
        modifiers={getTextStyle(size, colors.text).concat(multilineTextAlignment('center'))}
      />
    );
  }

  function renderExpandedSide(team: Team) {
    return (
      <VStack spacing={0} modifiers={[padding({ horizontal: 6 }), frame({ maxWidth: 120 })]}>
        {renderPoints(team, 40)}
        <Text modifiers={getTextStyle(14, palettes[team].text)}>{score.sides[team].name}</Text>
      </VStack>
    );
  }

  const setsWon = `${score.sides.A.setsWon}–${score.sides.B.setsWon}`;
  const statusText = isStale ? score.staleLabel : score.phase;
  const status = statusText ? (
    <Text modifiers={getTextStyle(13, colors.accentText)}>{statusText}</Text>
  ) : null;
  const summaryLabel = accessibilityLabel(
    `${score.notification.title}. ${score.notification.body}`,
  );

  return {
    banner: (
      <HStack
        spacing={8}
        modifiers={[padding({ all: 10 }), activityBackgroundTint(colors.background)]}
      >
        {renderPanel('A', 52)}
        <VStack spacing={4} modifiers={[frame({ width: 92 })]}>
          <Text modifiers={getTextStyle(15, colors.text)}>{score.title}</Text>
          {status}
          {renderCountdown(28) ?? (
            <Text modifiers={getTextStyle(28, colors.textMuted)}>{setsWon}</Text>
          )}
        </VStack>
        {renderPanel('B', 52)}
      </HStack>
    ),
    bannerSmall: (
      <VStack
        spacing={0}
        modifiers={[padding({ all: 6 }), activityBackgroundTint(colors.background)]}
      >
        {status ?? (
          <Text modifiers={getTextStyle(13, colors.text)}>{`${score.title} · ${setsWon}`}</Text>
        )}
        {renderCountdown(32) ?? (
          <HStack spacing={12}>
            {renderPoints('A', 32)}
            {renderPoints('B', 32)}
          </HStack>
        )}
      </VStack>
    ),
    compactLeading: score.countdown ? (
      <Text modifiers={getTextStyle(16, colors.accentText)}>{setsWon}</Text>
    ) : (
      renderPoints('A', 16)
    ),
    // A timer's text takes all the width that it is offered.
    compactTrailing: score.countdown ? (
      <HStack modifiers={[frame({ width: 44 })]}>{renderCountdown(16)}</HStack>
    ) : (
      renderPoints('B', 16)
    ),
    minimal: (
      <VStack spacing={-2} modifiers={[staleOpacity, summaryLabel]}>
        <Text modifiers={getTextStyle(12, palettes.A.text)}>{String(score.sides.A.points)}</Text>
        <Text modifiers={getTextStyle(12, palettes.B.text)}>{String(score.sides.B.points)}</Text>
      </VStack>
    ),
    expandedLeading: renderExpandedSide('A'),
    expandedTrailing: renderExpandedSide('B'),
    expandedCenter: (
      <Text modifiers={getTextStyle(15, colors.text)}>{`${score.title} · ${setsWon}`}</Text>
    ),
    expandedBottom: (
      <VStack spacing={0}>
        {status}
        {renderCountdown(24)}
      </VStack>
    ),
  };
}
