import { subHours } from 'date-fns/subHours';
import type { FeatureJobs, PeriodicJob } from '../../jobs/job.ts';
import { deleteImageFilesJob, deleteImages } from './deleteImages.ts';

const UNATTACHED_IMAGE_HOURS = 24;
const BATCH_SIZE = 1000;

const deleteUnattachedImagesJob: PeriodicJob = {
  name: 'delete-unattached-images',
  cron: '23 * * * *',
  run: (dependencies) =>
    dependencies.database.transaction().execute(async (transaction) => {
      const images = await transaction
        .selectFrom('images')
        .select('id')
        .where('purpose', 'is', null)
        .where('createdAt', '<=', subHours(dependencies.clock.now(), UNATTACHED_IMAGE_HOURS))
        .limit(BATCH_SIZE)
        .forUpdate()
        .skipLocked()
        .execute();
      await deleteImages(
        dependencies,
        transaction,
        images.map((image) => image.id),
      );
    }),
};

export const mediaJobs: FeatureJobs = { queued: [deleteImageFilesJob], periodic: [deleteUnattachedImagesJob] };
