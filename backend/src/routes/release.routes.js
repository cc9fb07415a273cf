import { Router } from 'express';
import * as controller from '../controllers/release.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import {
  createReleaseRules,
  downloadFileRules,
  listDownloadsRules,
  listReleasesRules,
  releaseIdRules,
  updateReleaseRules,
} from '../validations/release.validation.js';

const router = Router();

router.get('/projects/:projectId/releases', parseInput(listReleasesRules), controller.listReleases);
router.post('/projects/:projectId/releases', parseInput(createReleaseRules), controller.createRelease);
router.get('/releases/:releaseId', parseInput(releaseIdRules), controller.getRelease);
router.patch('/releases/:releaseId', parseInput(updateReleaseRules), controller.updateRelease);
router.delete('/releases/:releaseId', parseInput(releaseIdRules), controller.deleteRelease);
router.get('/releases/:releaseId/files/:fileName', parseInput(downloadFileRules), controller.downloadFile);
router.get('/releases/:releaseId/downloads', parseInput(listDownloadsRules), controller.listDownloads);

export default router;
