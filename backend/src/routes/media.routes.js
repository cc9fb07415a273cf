import { Router } from 'express';
import * as controller from '../controllers/media.controller.js';
import { parseInput } from '../middleware/input.middleware.js';
import { discardFailedUpload, receiveUpload } from '../middleware/upload.middleware.js';
import {
  getMediaRules,
  mediaTypeRules,
  uploadIdRules,
  uploadNameRules,
} from '../validations/media.validation.js';

const router = Router();

const parseUpload = [parseInput(mediaTypeRules), receiveUpload, parseInput(uploadNameRules)];

router.post('/media', parseUpload, controller.createMedia, discardFailedUpload);
router.get('/media/:mediaId', parseInput(getMediaRules), controller.getMedia);
router.delete('/media/:uploadId', parseInput(uploadIdRules), controller.deleteUpload);

export default router;
