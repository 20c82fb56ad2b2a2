import type { FeatureRoutes } from '../../navigation/define';

export type PlacesParams = {
  PlaceDetail: { placeId: string };
};

export const placesRoutes: FeatureRoutes<PlacesParams> = {};
