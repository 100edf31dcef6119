export { NoteEditorScreen as NoteEditor } from './editor/NoteEditorScreen.jsx';
export { NotesScreen as Notes } from './NotesScreen.jsx';
