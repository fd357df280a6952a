export type PhotoSource = 'camera' | 'gallery';

export type PhotoProblem = 'cameraDenied' | 'galleryDenied' | 'unreadable' | 'tooMany';
