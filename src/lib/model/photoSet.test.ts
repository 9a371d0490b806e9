import { listPhotosMainFirst, omitPhoto } from "./photoSet";

const PHOTO_SET = { photoUris: ["a", "b", "c"], mainPhotoIndex: 2 };

test("omitPhoto keeps the main photo when an earlier one is removed", () => {
  expect(omitPhoto(PHOTO_SET, "a")).toEqual({ photoUris: ["b", "c"], mainPhotoIndex: 1 });
});

test("omitPhoto makes the first photo the main one when the main photo is removed", () => {
  expect(omitPhoto(PHOTO_SET, "c")).toEqual({ photoUris: ["a", "b"], mainPhotoIndex: 0 });
});

test("omitPhoto leaves mainPhotoIndex at 0 when no photo remains", () => {
  expect(omitPhoto({ photoUris: ["a"], mainPhotoIndex: 0 }, "a").mainPhotoIndex).toBe(0);
});

test("listPhotosMainFirst keeps the order of the other photos", () => {
  expect(listPhotosMainFirst(PHOTO_SET)).toEqual(["c", "a", "b"]);
});
