// Metro resolves a media import to a numeric asset id.

declare module '*.mp4' {
    const assetId: number;
    export default assetId;
}

declare module '*.jpg' {
    const assetId: number;
    export default assetId;
}
