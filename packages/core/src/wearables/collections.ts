import { defineCollection } from '../sync/collection';
import { activitySchema } from './activity';
import { deviceLinkSchema } from './device-link';

export const wearableCollections = {
  activities: defineCollection({
    schema: activitySchema,
    writePath: '/activities',
    retentionDays: 30,
    hasReusableIds: true,
    getId: (activity) => activity.id,
    getDate: (activity) => activity.date,
  }),
  deviceLinks: defineCollection({
    schema: deviceLinkSchema,
    hasReusableIds: true,
    getId: (link) => link.source,
  }),
};
