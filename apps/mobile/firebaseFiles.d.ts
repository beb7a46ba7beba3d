declare const firebaseFiles: Record<"ios" | "android", string | undefined>;
export default firebaseFiles;
