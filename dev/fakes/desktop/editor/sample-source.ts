export const SAMPLE_SOURCE = `import { useTrails } from "./trails";

export function TrailList() {
  const trails = useTrails();
  if (trails.length === 0) {
    return <Empty title="No trails" />;
  }
  return trails.map((trail) => (
    <TrailRow
      key={trail.id}
      name={trail.name}
      distance={trail.distanceKm}
    />
  ));
}

function formatDistance(km: number) {
  return km.toFixed(1) + " km";
}

function TrailRow(props: Props) {
  const { name, distance } = props;
  return (
    <Row title={name} height={ROW_HEIGHT}>
      {formatDistance(distance)}
    </Row>
  );
}

const ROW_HEIGHT = 72;

type Props = {
  name: string;
  distance: number;
};

// Naismith's rule: 12 minutes for each
// kilometer, 10 for each 100 m of ascent.
export function estimateMinutes(
  trail: Trail,
) {
  const walking = trail.distanceKm * 12;
  const climbing = trail.ascentM / 10;
  return Math.round(walking + climbing);
}

export function sortByDistance(
  trails: Trail[],
) {
  return [...trails].sort(
    (a, b) => a.distanceKm - b.distanceKm,
  );
}

export function filterByName(
  trails: Trail[],
  query: string,
) {
  const text = query.trim().toLowerCase();
  return trails.filter((trail) =>
    trail.name.toLowerCase().includes(text),
  );
}

function Empty(props: { title: string }) {
  return (
    <Centered>
      <Icon name="mountain" size={48} />
      <Heading>{props.title}</Heading>
    </Centered>
  );
}

type Trail = {
  id: string;
  name: string;
  distanceKm: number;
  ascentM: number;
};
`;
