import type { ReactElement } from 'react';

import type { PublicRace } from '../../../src/api/generated';
import { buildCheckpointMarkers, type MapMarker, removeOverlappingMarkers } from '../../../src/domain/mapMarkers';
import { buildPathData, createProjection } from '../../../src/domain/projection';

const MAP_VIEWPORT = { width: 358, height: 292, padding: 30 };
const THUMBNAIL_VIEWPORT = { width: 136, height: 100, padding: 6 };

function MarkerShape({ kind, order }: MapMarker): ReactElement {
  if (kind === 'start') return <circle className="marker-start" r={7} />;
  if (kind === 'numbered') {
    return (
      <>
        <circle className="marker-numbered" r={10.5} />
        <text dy="0.36em">{order}</text>
      </>
    );
  }
  return <circle className="marker-finish" data-kind={kind} r={10} fill="url(#chequers)" />;
}

export function CourseMap({ race, label }: { race: PublicRace; label: string }): ReactElement {
  const project = createProjection(race.outline, MAP_VIEWPORT);
  const markers = removeOverlappingMarkers(buildCheckpointMarkers(race.checkpoints), project);
  const pathData = buildPathData([race.outline], project);
  return (
    <svg
      role="img"
      aria-label={label}
      className="course-map"
      viewBox={`0 0 ${MAP_VIEWPORT.width} ${MAP_VIEWPORT.height}`}
    >
      <pattern id="chequers" width={8} height={8} patternUnits="userSpaceOnUse">
        <path d="M0 0h8v8H0z" fill="var(--bibPaper)" />
        <path d="M0 0h4v8h4V4H0z" fill="var(--onBrand)" />
      </pattern>
      <path className="route casing" d={pathData} />
      <path className="route" d={pathData} />
      {markers.map((marker) => {
        const { x, y } = project(marker.coordinate);
        return (
          <g key={marker.order} transform={`translate(${x} ${y})`}>
            <MarkerShape {...marker} />
          </g>
        );
      })}
    </svg>
  );
}

export function CourseThumbnail({ outline }: Pick<PublicRace, 'outline'>): ReactElement {
  const project = createProjection(outline, THUMBNAIL_VIEWPORT);
  const start = outline[0] && project(outline[0]);
  return (
    <svg aria-hidden viewBox={`0 0 ${THUMBNAIL_VIEWPORT.width} ${THUMBNAIL_VIEWPORT.height}`}>
      <path className="route" d={buildPathData([outline], project)} />
      {start && <circle cx={start.x} cy={start.y} r={4} fill="currentColor" />}
    </svg>
  );
}
