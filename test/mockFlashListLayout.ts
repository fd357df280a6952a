// Jest has no layout engine, and FlashList renders no row until it has measured itself.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const buildLayout = (height: number) => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => buildLayout(900),
    measureFirstChildLayout: () => buildLayout(900),
    measureItemLayout: () => buildLayout(100),
  };
});
