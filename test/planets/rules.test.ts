import fc from 'fast-check';
import { extractionOf, programmeProgressOf } from '@/features/planets/colony';
import { planetLabel } from '@/features/planets/wording';

const time = fc.nat(100);
const anyExtractor = fc.record({ startsAt: fc.option(time), endsAt: fc.option(time) });

test('no extractor stops before the one named next, and that one stops on time', () => {
  const property = fc.property(fc.array(anyExtractor), time, (extractors, now) => {
    const { stopped, total, next } = extractionOf(extractors, now);
    expect(next === undefined).toBe(stopped === total);
    if (!next) return;
    expect(extractionOf(extractors, next.endsAt - 1).stopped).toBe(stopped);
    expect(extractionOf(extractors, next.endsAt).stopped).toBeGreaterThan(stopped);
  });
  fc.assert(property, { seed: 1 });
});

test('a programme’s progress is a fraction, whatever its dates', () => {
  const property = fc.property(anyExtractor, time, (extractor, now) => {
    expect(programmeProgressOf(extractor, now)).toBeGreaterThanOrEqual(0);
    expect(programmeProgressOf(extractor, now)).toBeLessThanOrEqual(1);
  });
  fc.assert(property, { seed: 1 });
});

test('a planet of an unknown kind in an unnamed system still has a label', () => {
  expect(planetLabel({ planetName: null, planetType: 'scorched_barren', systemName: null })).toBe(
    'Planet'
  );
});
