import * as albums from '../controllers/albums';
import * as announcements from '../controllers/announcements';
import * as photos from '../controllers/photos';
import * as schedule from '../controllers/schedule';
import * as songs from '../controllers/songs';
import { campCreator, campMember, campOrganizer, campViewer, joined, signedIn } from '../middlewares/guards';
import { albumViewer, songEditor, songViewer, songViewerOrLink } from '../middlewares/mediaGuards';
import { campContentRoutes } from './campContent';
import { type Route, route } from './route';

export const programmeRoutes: Route[] = [
  ...campContentRoutes('schedule', campViewer(), schedule),
  route('post', '/camps/:id/schedule/shift', campOrganizer(), schedule.shift),
  ...campContentRoutes('announcements', campMember(), announcements),

  route('get', '/camps/:id/songs', campViewer(), songs.list),
  route('post', '/camps/:id/songs', campOrganizer(), songs.create),
  route('get', '/songs', signedIn, songs.list),
  route('post', '/songs', campCreator, songs.create),
  route('patch', '/songs/:id', songEditor, songs.update),
  route('delete', '/songs/:id', songEditor, songs.remove),
  route('post', '/songs/:id/audio', songEditor, songs.uploadAudio),
  route('get', '/songs/:id/audio-link', songViewer, songs.audioLink),
  route('get', '/songs/:id/audio/:file', songViewerOrLink, songs.audio),

  ...campContentRoutes('albums', albumViewer('camps'), albums),
  route('get', '/memories', joined(signedIn), albums.memories),
  route('get', '/albums/:id/photos', albumViewer('albums'), photos.list),
  route('post', '/albums/:id/photos', campOrganizer('albums'), photos.upload),
  route('get', '/photos/:id/full', albumViewer('photos'), photos.full),
  route('get', '/photos/:id/thumb', albumViewer('photos'), photos.thumb),
  route('delete', '/photos/:id', campOrganizer('photos'), photos.remove),
];
