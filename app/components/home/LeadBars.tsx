import { scaleBand, scaleLinear } from 'd3-scale';
import Svg, { Line, Rect } from 'react-native-svg';
import { useColors } from '../../config/theme';

// A short or level set is drawn on the scale of a usual one.
const MIN_BAR_COUNT = 24;
const MIN_LEAD_RANGE = 4;

interface LeadBarsProps {
  /** Team A's lead after each rally; negative while team B leads. */
  leads: readonly number[];
  /** The leads that the vertical axis must hold, so that several sets can share one axis. */
  scaleLeads?: readonly number[];
  width: number;
  height: number;
}

export function LeadBars({ leads, scaleLeads = leads, width, height }: LeadBarsProps) {
  const colors = useColors();
  const barIndexes = Array.from(
    { length: Math.max(leads.length, MIN_BAR_COUNT) },
    (_, index) => index,
  );
  const getX = scaleBand(barIndexes, [0, width]).paddingInner(0.3);
  const lowestLead = Math.min(-1, ...scaleLeads);
  const getY = scaleLinear(
    [lowestLead, Math.max(1, lowestLead + MIN_LEAD_RANGE, ...scaleLeads)],
    [height, 0],
  );
  const axisY = getY(0);

  return (
    <Svg width={width} height={height} aria-hidden>
      {leads.map((lead, index) => (
        <Rect
          key={index}
          x={getX(index)}
          y={Math.min(axisY, getY(lead))}
          width={getX.bandwidth()}
          height={Math.abs(getY(lead) - axisY)}
          rx={getX.bandwidth() / 3}
          fill={lead > 0 ? colors.teamA : colors.teamBText}
        />
      ))}
      <Line x1={0} x2={width} y1={axisY} y2={axisY} stroke={colors.textMuted} />
    </Svg>
  );
}
