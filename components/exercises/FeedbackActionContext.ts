import { createContext, type ReactNode } from 'react';

/** The control at the end of a `FeedbackPanel`'s verdict row, for every type of question. */
export const FeedbackActionContext = createContext<ReactNode>(null);
