import {createContext, use} from 'react';

// Everything that differs by platform. An entry hands these to App:
//
// openProjectStore()  resolves the ProjectStore:
//   listProjects(), loadProject(id), loadStrokes(drawingId), deleteProject(id)
//   saveProject(scene, fill)   adds a scene, whole or not at all; `fill` is given a
//                              function that saves strokes, a drawing at a time
//   saveBatch(batch)           applies all of its changes or none
// persistence    location ('app' or 'browser'), requestPersistence(), isPersistent()
//   addUnloadListener(listener)  returns an unsubscribe function; the listener calls
//                              event.preventDefault() to make the user confirm
// settingsStore  get(), set(text)
// files          paths are relative, and a full disk raises StorageFull:
//   write(path, bytes), list(folder), remove(path), uri(path), freeSpace()
//   stream(path, fill)         `fill` is given a function that appends bytes
// documents      the user's own files; dismissing the system's dialog is no error:
//   open(take)                 `take` is given the chosen {size, read(position, length)}
//   save(name, fill)           `fill` is given a function that appends bytes
// sharing        a file is {path, uri, name, mimeType, anchor}:
//   send(file)                 the platform's default: the share sheet, or a download
//   canShare(file), shareFile(file), saveFile(file), savesByDownload
// photoLibrary   canSave(file); saveFile(file), which may raise PhotoAccessDenied
// zip            usesTempFiles; writeArchive(entries, context), from an async
//                iterable of {name, bytes} and an export context
// frameEncoder   usesTempFiles; a video is {width, height, fps, bitRate, frameCount}:
//   getSupportedSize(video)    the padded {width, height}, or null if too large
//   encodeVideo(images, video, context)   from an async iterable of
//                              {surface, dirtyRect, length}
// surfaces       make(width, height) a CPU Skia surface; encodePng(surface)
//   readRows(surface, top, bottom)   RGBA bytes, valid until the next Skia call
// SurfaceView    shows a surface. Its ref has show(surface, damage), and
//                setTransform(matrix), which moves what is shown until the next show
// PenView        calls onPen({phase, pointerId, device, samples}) with every sample,
//                as repeating x, y, pressure, ms; and onWheel({pivot, slide, zoom})
// keys           hasKeyboard; bind(actionsByKey), until the function that it returns is called
export const ServicesContext = createContext(null);

export const useServices = () => use(ServicesContext);
