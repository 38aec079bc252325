import { convertToCamera, convertToRegion } from './region';

const CAMERA = { center: { lat: 60, lon: 25 }, widthM: 558 };

test('558 m at 60° N is a hundredth of a degree of longitude', () => {
  expect(convertToRegion(CAMERA).longitudeDelta).toBeCloseTo(0.01, 4);
});

test('the reported camera does not depend on the height of the view', () => {
  const region = { ...convertToRegion(CAMERA), latitudeDelta: 0.02 };
  expect(convertToCamera(region)).toEqual({ center: CAMERA.center, widthM: expect.closeTo(558) });
});
